<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>풋볼 브리핑 운영 콘솔</title>
    <link rel="icon" href="favicon.png" />
    <link rel="stylesheet" href="styles.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>운영 콘솔을 쓰려면 JavaScript를 켜 주세요.</noscript>
  </body>
</html>
