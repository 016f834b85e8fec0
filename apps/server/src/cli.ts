import { Email, PersonName } from '@rental/domain/accounts';
import { Command } from 'commander';
import { closeApp, createWorkerApp } from './app.ts';
import { checkFileIntegrity } from './commands/check-file-integrity.ts';
import { resetSyncEpoch } from './commands/reset-sync-epoch.ts';
import { rotateFileKey } from './commands/rotate-file-key.ts';
import { suspendUser, unsuspendUser } from './commands/suspend-user.ts';
import { readConfiguration } from './configuration.ts';
import type { AppContext } from './infrastructure/context.ts';
import { formatErrorChain } from './infrastructure/error-chain.ts';
import { writeSealCertificate } from './infrastructure/seal-certificate.ts';
import { createVerifier } from './modules/accounts/create-verifier.ts';
import { prepareDatabase } from './prepare-database.ts';
import { createProductionDependencies } from './production-dependencies.ts';

async function runWithContext(action: (context: AppContext) => Promise<void>): Promise<void> {
  const app = createWorkerApp(createProductionDependencies(readConfiguration()));
  try {
    await prepareDatabase(app.context);
    await action(app.context);
  } finally {
    await closeApp(app);
  }
}

function reportProblem(problem: string): void {
  console.error(problem);
  process.exitCode = 1;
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

program
  .command('send-test-email <email>')
  .description('send a message through the configured mail server')
  .action((email: string) =>
    runWithContext(async ({ mailer }) => {
      await mailer.send({ to: Email.assert(email), subject: 'Rental Companion test', text: 'Sending mail works.' });
      console.log(`The mail server accepted a message for ${email}.`);
    }),
  );

program
  .command('suspend-user <email>')
  .description("end an account's sessions, block its sign-in and close its listings, applications and viewings")
  .option('--undo', 'allow the account to sign in again')
  .action((email: string, { undo }: { undo?: boolean }) =>
    runWithContext(async (context) => {
      if (undo) {
        await unsuspendUser(context, Email.assert(email));
        console.log(`${email} can sign in again. Listings stay archived until their owner publishes them.`);
      } else {
        await suspendUser(context, Email.assert(email));
        console.log(`Suspended ${email}.`);
      }
    }),
  );

program
  .command('rotate-file-key')
  .description('encrypt every private file with the first key of FILE_ENCRYPTION_KEYS')
  .action(() =>
    runWithContext(async (context) => {
      console.log(`Files re-encrypted: ${await rotateFileKey(context, reportProblem)}`);
    }),
  );

program
  .command('check-file-integrity')
  .description('decrypt every private file, and list the files that are damaged or missing')
  .action(() =>
    runWithContext(async (context) => {
      console.log(`Files decrypted: ${await checkFileIntegrity(context, reportProblem)}`);
    }),
  );

program
  .command('reset-sync-epoch')
  .description('make every phone pull its records again, after a database restore')
  .action(() =>
    runWithContext(async (context) => {
      await resetSyncEpoch(context);
      console.log('Every phone will pull its records again.');
    }),
  );

await program.parseAsync().catch((error: unknown) => program.error(formatErrorChain(error)));
