<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Humraah</title>
    {{{style}}}
  </head>
  <body>
    <header><b>Humraah</b> <a href="?lang=hi" lang="hi">हिन्दी</a></header>
    <main>
      {{{content}}}
      <h2>Contact us</h2>
      <p>Support: {{support.phone}}, <a href="mailto:{{support.email}}">{{support.email}}</a></p>
      <p>
        Grievance officer: {{#grievance.name}}{{.}}, {{/grievance.name}}
        <a href="mailto:{{grievance.email}}">{{grievance.email}}</a>
      </p>
    </main>
    <nav>
      <a href="privacy?lang=en">Privacy policy</a>
      <a href="terms?lang=en">Terms of use</a>
      <a href="delete-account?lang=en">Delete your account</a>
    </nav>
  </body>
</html>
