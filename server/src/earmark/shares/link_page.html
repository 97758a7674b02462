<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    <meta property="og:title" content="A revision song on Earmark" />
    <title>A revision song on Earmark</title>
    <style>
      body {
        box-sizing: border-box;
        display: flex;
        flex-direction: column;
        min-height: 100dvh;
        max-width: 28rem;
        margin: 0 auto;
        padding: 24px;
        font: 16px/23px Georgia, serif;
        text-align: center;
        text-wrap: balance;
      }
      main {
        margin: auto 0;
      }
      h1 {
        margin: 32px 0 8px;
        font: 30px/36px Georgia, serif;
      }
      a {
        display: block;
        padding: 14px 0;
        color: inherit;
      }
      footer {
        padding-top: 16px;
        border-top: 4px double;
      }
      .open {
        background: CanvasText;
        color: Canvas;
        font-size: 21px;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="180" height="180" viewBox="0 0 100 100" aria-hidden="true">
        <circle cx="54" cy="54" r="40" fill="#ffe95c" />
        <g fill="none" stroke="#000" stroke-width="0.8">
          <circle cx="50" cy="50" r="10" stroke-dasharray="17 4" />
          <circle cx="50" cy="50" r="21" stroke-dasharray="24 5 10 5" />
          <circle cx="50" cy="50" r="32" stroke-dasharray="9 6 29 6" />
          <circle cx="50" cy="50" r="48" stroke="currentColor" stroke-dasharray="38 8 7 8" />
        </g>
        <circle cx="50" cy="50" r="2" />
      </svg>
      <h1>Someone sent you a song</h1>
      <p>Earmark turns revision notes into songs. Open this link in the app to listen.</p>
    </main>
    <footer>
      <a class="open" href="$app_url">Open in Earmark</a>
      $store_links
    </footer>
  </body>
</html>
