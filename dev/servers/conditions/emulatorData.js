// Writes to the Firestore emulator what other walkers and an administrator would.
import { randomUUID } from 'node:crypto';
import express from 'express';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { HOUR_MS } from '../../../common/format/dates';
import { getCell } from '../../../conditions/services/reports/cells';
import {
  getPhotoPath,
  getReportPath,
  REPORT_LIFETIME_MS,
} from '../../../conditions/services/reports/collections';
import { drawSamplePhoto } from './samplePhoto';

const SAMPLE_REPORTS = [
  {
    category: 'snow',
    note: 'Hard snow above 700 m and a cornice on the east edge. Axe and crampons needed.',
  },
  {
    category: 'bridgeOut',
    note: 'The footbridge has gone. The beck can be crossed 300 m upstream.',
  },
  { category: 'flooding', note: 'Stepping stones are under water.' },
  { category: 'pathClosed', note: 'Felling in the wood. A diversion is signed from the gate.' },
];

export function createEmulatorDataRouter({ projectId }) {
  const firestore = getFirestore(initializeApp({ projectId }));
  let reportCount = 0;

  async function addSampleReport({ body: { lat, lon, hillId } }, response) {
    const id = randomUUID();
    const sample = SAMPLE_REPORTS[reportCount % SAMPLE_REPORTS.length];
    reportCount += 1;
    const createdAt = Date.now() - 2 * HOUR_MS;
    const sharedFields = {
      userId: 'walker-b',
      expiresAt: new Date(createdAt + REPORT_LIFETIME_MS),
    };
    await firestore
      .batch()
      .set(firestore.doc(getReportPath(id)), {
        ...sharedFields,
        ...sample,
        authorName: 'Walker B',
        lat,
        lon,
        hillId,
        cell: getCell({ lat, lon }),
        photoUrl: getPhotoPath(id),
        createdAt: new Date(createdAt),
      })
      .set(firestore.doc(getPhotoPath(id)), {
        ...sharedFields,
        bytes: Buffer.from(drawSamplePhoto({ hasSnow: sample.category === 'snow' })),
      })
      .commit();
    response.json({ id });
  }

  return express
    .Router()
    .post('/sample-report', addSampleReport)
    .post('/moderator', async ({ body }, response) => {
      await firestore.collection('roles').doc(body.uid).set({ moderator: true });
      response.json({});
    })
    .post('/clear-forecasts', async (request, response) => {
      await firestore.recursiveDelete(firestore.collection('forecasts'));
      response.json({});
    });
}
