<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" />
    <title>%WEB_TITLE%</title>
    <script src="/first-paint.js"></script>
  </head>
  <body>
    <noscript>Household Care needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
