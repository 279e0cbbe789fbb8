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
    <script>
      addEventListener('load', () => navigator.serviceWorker?.register('/offline.js'));
    </script>
  </body>
</html>
