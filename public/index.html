<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #f5f6f2;
      }
      body {
        margin: 0;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      try {
        Object.assign(document.documentElement.style, JSON.parse(localStorage.backdrop));
      } catch {
        // A first visit, or storage is off.
      }
    </script>
  </head>
  <body>
    <noscript>이 앱을 쓰려면 자바스크립트를 켜 주세요.</noscript>
    <div id="root"></div>
  </body>
</html>
