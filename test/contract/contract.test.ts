/** One suite for both servers, so that the stand-in cannot drift from the real one. */
import { describeImplementations } from './deployment';
import { startRealDeployment } from './real-deployment';
import { startStandInDeployment } from './stand-in-deployment';
import { declareAccountTests } from './suites/accounts';
import { declareFederationTests } from './suites/federation';
import { declareMessageTests } from './suites/messages';
import { declarePrekeyTests } from './suites/prekeys';
import { declarePushTests, declareReportTests } from './suites/push-and-reports';
import { declareSignatureTests } from './suites/signatures';
import { declareSocketTests } from './suites/sockets';

describeImplementations(
  { 'stand-in server': startStandInDeployment, 'real server': startRealDeployment },
  {
    'signed requests': declareSignatureTests,
    accounts: declareAccountTests,
    prekeys: declarePrekeyTests,
    messages: declareMessageTests,
    sockets: declareSocketTests,
    federation: declareFederationTests,
    'push subscriptions': declarePushTests,
    reports: declareReportTests,
  },
);
