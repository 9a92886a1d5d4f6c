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
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript in this browser to use Operator Attendance.</noscript>
    <div id="root"></div>
  </body>
</html>
