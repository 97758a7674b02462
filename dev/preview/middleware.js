const path = require('node:path');
const express = require('express');
const { PREVIEW_BUNDLE_URL } = require('../addresses');

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');
const CANVASKIT_DIRECTORY = path.dirname(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.js'),
);

/** Serves the preview page and its static files in front of Metro. */
function createPreviewMiddleware(metroMiddleware) {
  return express()
    .use('/preview/fonts', express.static(FONT_DIRECTORY))
    .use('/preview/canvaskit', express.static(CANVASKIT_DIRECTORY))
    .get('/preview/bundle.js', (_request, response) =>
      response.redirect(PREVIEW_BUNDLE_URL),
    )
    .get(['/preview', '/s/:token'], (_request, response) =>
      response.sendFile('index.html', { root: __dirname }),
    )
    .use(metroMiddleware);
}

module.exports = { createPreviewMiddleware };
