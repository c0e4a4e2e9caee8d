import { screen, waitFor } from '@testing-library/react-native';
import { getBabyDrawingSvg } from '@/src/shared/weekGuide/babyDrawings';
import { findHeading } from '@/tests/support/backupFlows';
import { buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { pressButton, pressControl, renderApp } from '@/tests/support/renderApp';

function queryDrawings() {
  return screen.queryAllByTestId('baby-drawing', { includeHiddenElements: true });
}

/** Element ids differ between two drawings of one picture, and paths do not. */
function listPaths(svg) {
  return svg.match(/ d="[^"]+"/g);
}

it('draws twins at their week', async () => {
  await renderApp({ records: buildRecordSet({ pregnancy: buildPregnancy({ activeBabies: 'both' }) }) });

  const [drawing] = queryDrawings();

  expect(listPaths(drawing.props.children.props.xml)).toEqual(listPaths(getBabyDrawingSvg(24, true)));
});

it('is hidden from Today and the week guide in Settings', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressControl('checkbox', 'Show the baby drawing');

  await waitFor(() => expect(queryDrawings()).toHaveLength(0));
  await pressButton('Back');
  await pressButton('Week guide');
  await findHeading('Week 24');
  expect(queryDrawings()).toHaveLength(0);
});

it('is absent after a loss', async () => {
  await renderApp({
    records: buildRecordSet({ pregnancy: buildPregnancy({ outcome: 'ended', endDate: '2025-06-24' }) }),
  });

  expect(queryDrawings()).toHaveLength(0);
});
