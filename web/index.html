<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#FFFFFF" />
    <meta
      name="description"
      content="Pick a color and see matching clothes, nail polish and fabric from many stores at once." />
    <link rel="icon" href="../assets/brand/icon.svg" type="image/svg+xml" />
    <title>Huelark</title>
    <!--link-preview-->
  </head>
  <body>
    <div id="root"></div>
    <noscript>Huelark needs JavaScript to show products.</noscript>
    <script type="module" src="/src/main.jsx"></script>
  </body>
</html>
