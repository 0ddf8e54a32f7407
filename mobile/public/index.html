<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>Billetwise</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0b1326;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Billetwise needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
