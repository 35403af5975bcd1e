<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Plotpace</title>
    <link rel="stylesheet" href="/vendor/maplibre-gl.css" />
    <link rel="stylesheet" href="/devPage.css" />
  </head>
  <body>
    <div id="root"><p class="dev-loading">Building Plotpace. The first start takes about a minute.</p></div>
  </body>
</html>
