import SyncProgressStrip from '../../account/sync/components/SyncProgressStrip';
import SyncStatusSection from '../../account/sync/components/SyncStatusSection';
import { partitionOwners, syncCursors, syncWriters } from '../../account/sync/services/collections';
import { createSync } from '../../account/sync/services/createSync';
import { outboxJobs } from '../../account/sync/services/outbox';
import { badges } from '../../hills/services/collections';
import {
  crashReportJobs,
  crashReportUsage,
  createCrashReporter,
} from '../crashReports/createCrashReporter';

export default {
  collections: [partitionOwners, syncCursors, syncWriters, outboxJobs, crashReportUsage],

  createServices({ database, collections, drivers, config, reportError, subscribeToErrors }) {
    const { cloud = null, network, random, uncaughtErrors } = drivers;
    const dependencies = { database, cloud, random, appVersion: config.appVersion };
    const sync = createSync({
      ...dependencies,
      network,
      reportError,
      collections,
      // Badges arrive before the ascents that earned them, or a new phone would award them again.
      collectionsPulledFirst: [badges],
    });

    const reportCrash = createCrashReporter({ ...dependencies, platform: uncaughtErrors.platform });
    sync.registerJobKind(crashReportJobs);
    uncaughtErrors.setHandler(reportCrash);
    subscribeToErrors(reportCrash);
    return { sync };
  },

  slots: [
    { name: 'settings.sections', order: 10, component: SyncStatusSection },
    { name: 'app.aboveTabs', order: 0, component: SyncProgressStrip },
  ],
};
