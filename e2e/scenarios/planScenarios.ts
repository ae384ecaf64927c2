import { expect } from '@playwright/test';
import { Buffer } from 'node:buffer';

import { addSamplePlan, chooseFile, placeMarker } from '../steps';
import { createPressStep, createTabStep, EDGE_CASES, PROBLEMS } from './scenarioSteps';

async function addPlanWithLightMarkers(page) {
  await addSamplePlan(page);
  await placeMarker(page, 'Fairy lights', 0.68, 0.1);
  await placeMarker(page, 'Spotlights', 0.72, 0.38);
  await placeMarker(page, 'Bedside lamp', 0.13, 0.74);
  await placeMarker(page, 'Hall light', 0.56, 0.72);
  await placeMarker(page, 'Floor lamp', 0.29, 0.33);
}

/** Changes each record of kind in iCloud, as another of the user's devices would. */
async function editSyncedRecords(page, kind, changes) {
  await expect
    .poll(() =>
      page.evaluate(async () =>
        Object.values(await standIns.iCloud.iCloudModule.readValues()).join(),
      ),
    )
    .toContain(`"kind":"${kind}"`);
  await page.evaluate(
    async ([recordKind, fields]) => {
      const { iCloudModule } = standIns.iCloud;
      for (const [key, text] of Object.entries(await iCloudModule.readValues())) {
        const envelope = JSON.parse(text);
        if (envelope.value.kind !== recordKind) continue;
        Object.assign(envelope.value, fields, { updatedAt: envelope.value.updatedAt + 1 });
        await iCloudModule.writeValue(key, JSON.stringify(envelope));
      }
      standIns.system.enterForeground();
    },
    [kind, changes],
  );
}

const replacePlanImage = (page) =>
  editSyncedRecords(page, 'plan', { source: 'photo', imageFile: 'plan.png' });

const chooseInvalidPdf = (page) =>
  chooseFile(page, /^Choose a PDF/, {
    name: 'plan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('text'),
  });

const suspendPdfRendering = (page) =>
  page.evaluate(() => {
    standIns.images.device.renderPdfPage = () => new Promise(() => {});
  });

const suspendIdentityReads = (page) =>
  page.evaluate(() => {
    standIns.home.gateway.readIdentities = () => new Promise(() => {});
  });

const createNameStep = (name) => (page) => page.getByRole('textbox').fill(name);

const RENAME_STEPS = [addSamplePlan, createPressStep('Back', /^More for/, 'Rename plan')];
const REMOVED_DEVICE_STEPS = [
  addPlanWithLightMarkers,
  (page) =>
    editSyncedRecords(page, 'marker', { endpointId: 'unknown', nameHash: '', serialHash: '' }),
  createPressStep('Done', 'Removed device'),
];

export const PLAN_SCENARIOS = {
  'plans-empty': { steps: [createTabStep('Plans')], text: 'See your home at a glance' },
  'plans-add': {
    steps: [createTabStep('Plans'), createPressStep('Add plan')],
    text: 'Sample house',
  },
  'plans-name': {
    steps: [createTabStep('Plans'), createPressStep('Add plan', /^Sample flat/)],
    text: 'Plan name',
  },
  'plans-preparing': {
    steps: [suspendPdfRendering, chooseInvalidPdf],
    text: 'Preparing your plan',
  },
  'plans-unreadable': {
    steps: [chooseInvalidPdf],
    text: "This PDF can't be opened.",
  },
  'plan-edit': {
    parameters: PROBLEMS,
    steps: [addPlanWithLightMarkers],
    text: 'Tap the plan to move it',
  },
  plan: {
    parameters: PROBLEMS,
    steps: [addPlanWithLightMarkers, createPressStep('Done')],
    text: 'Changing soon',
  },
  'plan-marker': {
    steps: [addPlanWithLightMarkers, createPressStep('Done', /^Spotlights, /)],
    text: 'Power',
  },
  'plan-removed-device': {
    steps: REMOVED_DEVICE_STEPS,
    text: 'Relink',
  },
  'plan-remove-marker': {
    steps: [...REMOVED_DEVICE_STEPS, createPressStep('Remove marker')],
    text: 'Remove this marker?',
  },
  'plan-relink': {
    steps: [...REMOVED_DEVICE_STEPS, createPressStep('Relink')],
    text: 'Choose this marker’s device',
  },
  'plan-relink-no-match': {
    steps: [
      ...REMOVED_DEVICE_STEPS,
      createPressStep('Relink'),
      (page) => page.getByRole('searchbox').fill('zebra'),
    ],
    text: 'No match for',
  },
  'plan-finding-device': {
    showsGate: true,
    steps: [
      suspendIdentityReads,
      createPressStep('Continue'),
      addSamplePlan,
      (page) => placeMarker(page, 'Floor lamp', 0.29, 0.33),
      (page) => editSyncedRecords(page, 'marker', { endpointId: 'unknown' }),
      createPressStep('Done', 'Finding device…'),
    ],
    text: 'This can take a minute',
  },
  'plan-downloading': {
    steps: [addPlanWithLightMarkers, createPressStep('Done'), replacePlanImage],
    text: 'Downloading from iCloud',
  },
  'plan-deleted': {
    steps: [addSamplePlan, (page) => editSyncedRecords(page, 'plan', { kind: 'tombstone' })],
    text: 'This plan is no longer here',
  },
  plans: {
    parameters: PROBLEMS,
    steps: [addPlanWithLightMarkers, createPressStep('Back')],
    text: '5 devices',
  },
  'plans-account-changed': {
    steps: [
      addSamplePlan,
      createPressStep('Back'),
      (page) => page.evaluate(() => standIns.iCloud.setAccount('second')),
    ],
    text: 'Your iCloud account has changed',
  },
  'plans-delete': {
    steps: [addSamplePlan, createPressStep('Back', /^More for/, 'Delete plan')],
    text: 'Delete Ground floor?',
  },
  'plans-downloading': {
    steps: [
      addSamplePlan,
      createPressStep('Back'),
      replacePlanImage,
      (page) => page.getByText('Downloading from iCloud').waitFor(),
    ],
  },
  'plans-unassigned': {
    parameters: EDGE_CASES,
    steps: [
      addSamplePlan,
      createPressStep('Back'),
      (page) => editSyncedRecords(page, 'plan', { homeId: 'unknown', homeNameHash: '' }),
    ],
    text: 'Not linked to a home',
  },
  'plans-menu': {
    steps: [addSamplePlan, createPressStep('Back', /^More for/)],
    text: 'Rename plan',
  },
  'plans-rename': { steps: RENAME_STEPS, text: 'Save name' },
  'plans-rename-invalid': {
    steps: [...RENAME_STEPS, createNameStep(''), createPressStep('Save name')],
    text: 'Give the plan a name',
  },
  'plans-rename-unsaved': {
    steps: [...RENAME_STEPS, createNameStep('Downstairs'), createPressStep('Back')],
    text: 'Leave without saving?',
  },
};
