import { createContext } from '../context';
import { prepareDatabase } from '../db/prepare';
import { createLog } from '../log';
import { deliverBySmtp } from '../mail/smtp';
import { connect } from './database';
import { listenUntilStopped } from './listen';
import { productionSettings, readSettings, webAppIn } from './settings';

export async function runServer(): Promise<void> {
  const settings = readSettings(productionSettings);
  const log = createLog(settings.LOG_LEVEL);
  const connection = await connect(settings.DATABASE_URL, log, settings.DATABASE_POOL_SIZE);
  try {
    await prepareDatabase(connection, false);
    const webDir = webAppIn(settings.WEB_DIR);
    if (!webDir) log.warn(`There is no web app in ${settings.WEB_DIR}, so only the API is served`);
    const context = await createContext({
      connection,
      log,
      deliver: deliverBySmtp(settings.SMTP_URL, settings.MAIL_FROM),
      now: Date.now,
      config: {
        demo: false,
        webDir,
        corsOrigins: settings.CORS_ORIGINS,
        trustedProxies: settings.TRUSTED_PROXIES,
        termsUrl: settings.TERMS_URL ?? null,
        privacyUrl: settings.PRIVACY_URL ?? null,
      },
    });
    await listenUntilStopped(context, settings);
  } finally {
    await connection.close();
  }
}
