<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <!-- No inline script here: the server's content security policy would block it. -->
    <style>
      /* The app fills the window and scrolls inside itself. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        background: #173b8c;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Turns until the app replaces it, which takes seconds on a first visit with a poor signal. */
      #loading {
        animation: turn 1s linear infinite;
        border: 4px solid white;
        border-radius: 50%;
        border-top-color: transparent;
        margin: auto;
        padding: 16px;
      }
      @keyframes turn {
        to {
          transform: rotate(1turn);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript in this browser to use Operator Attendance.</noscript>
    <div id="root"><div id="loading"></div></div>
  </body>
</html>
