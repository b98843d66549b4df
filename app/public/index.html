<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FBF6EC" />
    <title>Hybrid School</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fbf6ec;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Hybrid School needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
