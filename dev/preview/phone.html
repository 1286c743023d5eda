<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Glimmerlane</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0b1530;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* Yoga lets text shrink below its longest word; CSS does not by default. */
      [dir='auto'] {
        min-width: 0;
      }
      /* Stands in for the system's text size, which does not enlarge icons, tabs or pictures. */
      .large-text [dir='auto']:not([style*='MaterialDesignIcons'], [role='tab'] *, [role='img'] *) {
        zoom: 1.35;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
