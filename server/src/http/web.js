import fastifyStatic from '@fastify/static';

// Expo puts a digest of the content into the name of each script, font and image.
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

export const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    // The defaults upgrade every request to HTTPS, which breaks a trial on a local network.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web and the printed pages write their styles inline.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  // Browsers ignore these two on plain HTTP, and log an error about them.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
};

function cacheRuleOf(file) {
  if (HASHED_NAME.test(file)) return 'public, max-age=31536000, immutable';
  // Chromium asks for the icon again at every change of address, and so at every tap.
  return file.includes('favicon.ico') ? 'public, max-age=86400' : 'no-cache';
}

export async function serveWebBuild(app, { webDir }) {
  await app.register(fastifyStatic, {
    root: webDir,
    cacheControl: false,
    preCompressed: true,
    acceptRanges: false,
    dotfiles: 'ignore',
    setHeaders: (reply, file) => reply.header('cache-control', cacheRuleOf(file)),
  });
  // Every screen has an address under /app, and the one page draws them all.
  for (const url of ['/app', '/app/*']) {
    app.get(url, { schema: { hide: true } }, (request, reply) => reply.sendFile('index.html'));
  }
}
