const API_PORT = 8000;
const METRO_PORT = 8081;

module.exports = {
  API_PORT,
  METRO_PORT,
  API_URL: `http://localhost:${API_PORT}`,
  PREVIEW_URL: `http://localhost:${METRO_PORT}/preview`,
  PREVIEW_BUNDLE_URL: `http://localhost:${METRO_PORT}/dev/preview/index.bundle?platform=web&dev=false&minify=false`,
};
