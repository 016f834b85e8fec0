import { Email, PersonName } from '@rental/domain/accounts';
import { Command } from 'commander';
import { closeApp, createApp } from './app.ts';
import { readConfiguration } from './configuration.ts';
import type { AppContext } from './infrastructure/context.ts';
import { writeSealCertificate } from './infrastructure/seal-certificate.ts';
import { createVerifier } from './modules/accounts/create-verifier.ts';
import { prepareDatabase } from './prepare-database.ts';
import { createProductionDependencies } from './production-dependencies.ts';

async function runWithContext(action: (context: AppContext) => Promise<void>): Promise<void> {
  const app = createApp(createProductionDependencies(readConfiguration()));
  try {
    await prepareDatabase(app.context);
    await action(app.context);
  } finally {
    await closeApp(app);
  }
}

const program = new Command('npm run cli --');

program
  .command('create-verifier <email> <name>')
  .description('create a staff account that reviews professionals')
  .action((email: string, name: string) =>
    runWithContext(async (context) => {
      const user = await createVerifier(context, { email: Email.assert(email), displayName: PersonName.assert(name) });
      console.log(`Created the verifier ${user.email}, who can now sign in with an emailed code.`);
    }),
  );

program
  .command('create-seal-certificate')
  .description('create a self-signed certificate that seals signed leases')
  .argument('[file]', 'the PKCS #12 file to create', '.data/seal.p12')
  .option('--name <name>', 'the name that PDF readers show for the seal', 'Rental Companion')
  .action((file: string, { name }: { name: string }) => {
    const { path, password } = writeSealCertificate(file, name);
    console.log('Created the certificate. Add these settings to the configuration:');
    console.log(`SEAL_CERTIFICATE_FILE=${path}\nSEAL_CERTIFICATE_PASSWORD=${password}`);
  });

await program.parseAsync().catch((error: Error) => program.error(error.message));
