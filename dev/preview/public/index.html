<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/map.css" />
    <title>Humraah preview</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        color-scheme: light dark;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: clip;
      }

      /* A phone has no scroll bars or focus rings. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }

      /* Whatever asks for the safe area gets a phone's status bar and home bar. */
      [style*='safe-area-inset'] {
        padding: 28px 0 20px !important;
      }

      @media (min-width: 600px) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
          background: #1f2937;
        }
        #root {
          width: 412px;
          max-height: 915px;
          border-radius: 24px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
