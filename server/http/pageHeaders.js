import helmet from '@fastify/helmet';

const OWN = "'self'";

/**
 * Security headers for the plugin that calls this, which serves pages. The API goes without, since they
 * would outweigh a typical sync. An opener policy would cut the sign-in window off from the app.
 */
export const protectPages = (app, directives) =>
  app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [OWN],
        styleSrc: [OWN, "'unsafe-inline'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        ...directives,
      },
    },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: Boolean(app.config.publicUrl?.startsWith('https:')) && {
      includeSubDomains: false,
    },
  });
