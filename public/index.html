<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#3d2817" />
    <meta name="application-name" content="mining-daily-log" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        background: #17100a;
        color: #ffffff;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Mining Daily Log needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
