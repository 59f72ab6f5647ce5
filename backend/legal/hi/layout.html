<!doctype html>
<html lang="hi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>हमराह</title>
    {{{style}}}
  </head>
  <body>
    <header><b>हमराह</b> <a href="?lang=en" lang="en">English</a></header>
    <main>
      {{{content}}}
      <h2>संपर्क</h2>
      <p>सहायता: {{support.phone}}, <a href="mailto:{{support.email}}">{{support.email}}</a></p>
      <p>
        शिकायत अधिकारी: {{#grievance.name}}{{.}}, {{/grievance.name}}
        <a href="mailto:{{grievance.email}}">{{grievance.email}}</a>
      </p>
    </main>
    <nav>
      <a href="privacy?lang=hi">निजता नीति</a>
      <a href="terms?lang=hi">इस्तेमाल की शर्तें</a>
      <a href="delete-account?lang=hi">खाता हटाएँ</a>
    </nav>
  </body>
</html>
