import { screen } from '@testing-library/react-native';

import { listDeliveredTitles } from '../factories/anchor';
import { createFix, createFixesAt } from '../factories/fixes';
import { emitFixes, openTab, pressButton, renderApp } from '../renderApp';

describe('check 3: moving 40 m with a radius of 20 m', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await renderApp();
    await emitFixes(runtime, [createFix()]);
    await openTab('Map');
    await pressButton('Anchor watch');
    for (let pressCount = 0; pressCount < 4; pressCount += 1) await pressButton('Smaller radius');
    await pressButton('Set anchor');
    await emitFixes(runtime, createFixesAt([40, 40]));
  });

  it('is silent after 2 fixes', () => {
    expect(runtime.services.alarm.isSounding).toBe(false);
  });

  describe('after 3 fixes', () => {
    beforeEach(() => emitFixes(runtime, createFixesAt([40])));

    it('sounds', () => {
      expect(runtime.services.alarm.isSounding).toBe(true);
    });

    it('notifies', () => {
      expect(listDeliveredTitles(runtime)).toEqual(['Anchor is dragging']);
    });

    it('fills the screen', () => {
      expect(screen.getByText(/radius 66 ft/)).toBeOnTheScreen();
    });
  });
});
