<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Earmark</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: CMUSerif-Roman;
        src: url(/preview/fonts/CMUSerif-Roman.ttf);
      }
      @font-face {
        font-family: Spectral-Regular;
        src: url(/preview/fonts/Spectral-Regular.ttf);
      }
      @font-face {
        font-family: IBMPlexMono-Medium;
        src: url(/preview/fonts/IBMPlexMono-Medium.ttf);
      }
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 480px;
        margin: auto;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      /* On a phone, a multi-line field grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/preview/canvaskit/canvaskit.js"></script>
    <script type="module">
      // Skia reads this global when it is imported, so the bundle loads afterwards.
      globalThis.CanvasKit = await CanvasKitInit({
        locateFile: fileName => `/preview/canvaskit/${fileName}`,
      });
      await Promise.all([...document.fonts].map(font => font.load()));
      const bundle = document.createElement('script');
      bundle.src = '/preview/bundle.js';
      document.body.append(bundle);
    </script>
  </body>
</html>
