import { range } from 'es-toolkit';

import { serializeValue } from '@/services/storage/createStoredValue';

import {
  CENTER,
  launchDevice,
  SAMPLE_HOUSE,
  waitForSync,
} from '../../../test/plans/createPlanDevice';
import { createMarkerRecord } from '../../../test/plans/recordFixtures';

let phone;

beforeEach(async () => {
  phone = await launchDevice();
});

function failNextSave() {
  jest.spyOn(phone.storage, 'set').mockImplementationOnce(() => {
    throw new Error('Disk full');
  });
}

describe('plans', () => {
  test('a sample plan belongs to the selected home and has no file', async () => {
    const id = await phone.addSamplePlan('  Ground floor ');
    const homeId = phone.fakeHome.getHomes()[0].id;
    expect(phone.getPlans()).toEqual([
      {
        ...SAMPLE_HOUSE,
        id,
        homeId,
        name: 'Ground floor',
        image: { status: 'sample' },
        markers: [],
      },
    ]);
  });

  test('a photo plan leaves only its stored image', async () => {
    await phone.addPhotoPlan();
    expect([...phone.fakeImages.files.keys()]).toEqual([phone.getPlans()[0].image.uri]);
  });

  test('the image is found after the app container has moved', async () => {
    await phone.addPhotoPlan();
    const { files, behavior } = phone.fakeImages;
    const [[oldUri, file]] = files;
    const uri = oldUri.replace('documents', 'moved');
    files.set(uri, file).delete(oldUri);
    behavior.storageUri = 'file:///moved';
    phone.restartApp();
    expect(phone.getPlans()[0].image).toEqual({ status: 'ready', uri });
  });

  test('a renamed plan keeps its index in the list', async () => {
    const planId = await phone.addSamplePlan();
    await waitForSync();
    await phone.addSamplePlan('Attic');
    phone.plans.renamePlan(planId, 'Downstairs');
    expect(phone.getPlanNames()).toEqual(['Downstairs', 'Attic']);
  });

  test.each(['  ', 'x'.repeat(61)])('the name "%s" is refused', async (name) => {
    const planId = await phone.addSamplePlan();
    expect(await phone.plans.addPlan(name, SAMPLE_HOUSE)).toEqual({ failure: 'invalidName' });
    expect(phone.plans.renamePlan(planId, name)).toEqual({ failure: 'invalidName' });
  });

  test('deleting a plan deletes its image, also while signed out', async () => {
    phone.iCloudDevice.setAccount(undefined);
    phone.plans.deletePlan(await phone.addPhotoPlan());
    await waitForSync();
    expect(phone.getPlans()).toEqual([]);
    expect(phone.fakeImages.files.size).toBe(0);
  });

  test('a deleted plan cannot be edited', async () => {
    const planId = await phone.addSamplePlan();
    const markerId = phone.placeMarker(planId, 'Lamp');
    phone.plans.deletePlan(planId);
    expect(phone.plans.renamePlan(planId, 'Loft')).toEqual({ failure: 'notFound' });
    expect(phone.plans.moveMarker(markerId, CENTER)).toEqual({ failure: 'notFound' });
  });

  test('a failed save leaves no plan, and keeps the imported image for another attempt', async () => {
    const image = await phone.importPhoto();
    failNextSave();
    expect(await phone.plans.addPlan('Loft', image)).toEqual({ failure: 'saveFailed' });
    expect(phone.getPlans()).toEqual([]);
    expect([...phone.fakeImages.files.keys()]).toEqual([image.uri]);
  });
});

describe('markers', () => {
  let planId;
  let markerId;

  beforeEach(async () => {
    planId = await phone.addSamplePlan();
    markerId = phone.placeMarker(planId, 'Lamp');
  });

  test('a marker is stored before any sync', async () => {
    phone.iCloudDevice.setOnline(false);
    phone.restartApp();
    await waitForSync();
    expect(phone.getMarkers()).toEqual([['Lamp', 0.5, 0.5]]);
  });

  test('positions are clamped to 0–1', () => {
    phone.plans.moveMarker(markerId, { x: -0.2, y: 0.25 });
    phone.placeMarker(planId, 'Pendant', { x: 0.25, y: 1.098 });
    expect(phone.getMarkers()).toEqual([
      ['Lamp', 0, 0.25],
      ['Pendant', 0.25, 1],
    ]);
  });

  test('a position that is not a number is not stored', () => {
    expect(phone.plans.moveMarker(markerId, { x: NaN, y: 0 })).toEqual({ failure: 'saveFailed' });
    expect(phone.getMarkers()).toEqual([['Lamp', 0.5, 0.5]]);
  });

  test('placing an endpoint again moves its marker', () => {
    expect(phone.placeMarker(planId, 'Lamp', { x: 0.1, y: 0.2 })).toBe(markerId);
    expect(phone.getMarkers()).toEqual([['Lamp', 0.1, 0.2]]);
  });

  test('removing a marker leaves that of the same endpoint on another plan', async () => {
    await waitForSync();
    phone.placeMarker(await phone.addSamplePlan('Loft'), 'Lamp');
    phone.plans.removeMarker(markerId);
    expect(phone.getPlans().map(({ markers }) => markers.length)).toEqual([0, 1]);
  });

  test('a failed save leaves the marker where it was', () => {
    failNextSave();
    expect(phone.plans.moveMarker(markerId, { x: 0, y: 0 })).toEqual({ failure: 'saveFailed' });
    expect(phone.getMarkers()).toEqual([['Lamp', 0.5, 0.5]]);
  });

  test('a move keeps the object identities of other markers and plans', async () => {
    phone.placeMarker(planId, 'Pendant');
    await waitForSync();
    await phone.addSamplePlan('Loft');
    const [groundFloor, loft] = phone.getPlans();
    phone.plans.moveMarker(markerId, { x: 0, y: 0 });
    expect(phone.getPlans()[0].markers[1]).toBe(groundFloor.markers[1]);
    expect(phone.getPlans()[1]).toBe(loft);
  });

  test('a sync and a home reload that change nothing notify no subscriber', async () => {
    const listener = jest.fn();
    phone.plans.store.subscribe(listener);
    void phone.home.loadHome();
    await waitForSync();
    expect(listener).not.toHaveBeenCalled();
  });

  describe('with 900 records', () => {
    beforeEach(async () => {
      for (const id of range(898).map(String)) {
        phone.storage.set(`plans.record.${id}`, serializeValue(createMarkerRecord({ id, planId })));
      }
      phone.restartApp();
      await waitForSync();
    });

    test('a new plan or marker is refused', async () => {
      const failure = 'recordLimit';
      expect(await phone.plans.addPlan('Loft', SAMPLE_HOUSE)).toEqual({ failure });
      expect(phone.plans.placeMarker(planId, phone.getEndpointId('Pendant'), CENTER)).toEqual({
        failure,
      });
    });

    test('a marker can still be moved', () => {
      expect(phone.plans.moveMarker(markerId, { x: 0, y: 0 })).toEqual({});
    });

    test('a new record syncs beside the tombstone of the one that it replaces', async () => {
      phone.plans.removeMarker(markerId);
      const newMarkerId = phone.placeMarker(planId, 'Pendant');
      await waitForSync();
      const { values } = phone.iCloud.account;
      expect([values.size, values.has(`record.${newMarkerId}`)]).toEqual([901, true]);
    });
  });
});
