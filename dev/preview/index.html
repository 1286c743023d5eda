<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Glimmerlane preview</title>
  </head>
  <body>
    <iframe title="Phone" src="/phone.html" width="390" height="844"></iframe>
  </body>
</html>
