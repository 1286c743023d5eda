<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Glimmerlane frames and stickers</title>
    <style>
      body {
        margin: 0;
        background: #21315f;
      }
      section {
        display: flex;
        flex-wrap: wrap;
        gap: 16px;
        padding: 16px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./contactSheet/main.tsx"></script>
  </body>
</html>
