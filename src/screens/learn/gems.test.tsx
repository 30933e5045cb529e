import { launchApp, openTab, pressButton, resumeApp } from '@test/app';
import { createGem, serveContent } from '@test/content';
import { createProfile } from '@test/factories';
import { createPhone } from '@test/phone';
import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';

async function launchWithGems(options = { dayNumber: 34 }) {
  const phone = await createPhone(options);
  serveContent(phone, 'gems', [createGem(1), createGem(33), createGem(35)]);
  await launchApp(phone);
  return phone;
}

function listGemTitles() {
  return screen.queryAllByText(/^Tip \d+$/).map((element) => element.props.children);
}

test('Home shows the latest published Gem', async () => {
  await launchWithGems();

  expect(await screen.findByText(/^Tip/)).toHaveTextContent('Tip 33');
});

test('Home shows the next Gem on its day without a connection', async () => {
  const phone = await launchWithGems();
  phone.apiTransport.mode = 'unreachable';

  await resumeApp(phone, '2027-03-11 08:00');

  expect(listGemTitles()).toEqual(['Tip 35']);
});

test('the archive lists the published Gems, newest first', async () => {
  await launchWithGems();

  await pressButton('All Gems');

  expect(listGemTitles()).toEqual(['Tip 33', 'Tip 1']);
});

test('the archive says when the next Gem arrives', async () => {
  await launchWithGems();

  await pressButton('All Gems');

  expect(screen.getByText('Your next Gem arrives tomorrow')).toBeOnTheScreen();
});

test('Home opens the archive again after a switch to another section', async () => {
  await launchWithGems();
  await pressButton('All Gems');
  await openTab('Videos');
  await openTab('Home');

  await pressButton('All Gems');

  expect(screen.getByRole(TAB_ROLE, { name: 'Gems' })).toBeSelected();
});

test('Learn keeps its section across tab switches', async () => {
  await launchWithGems();
  await pressButton('All Gems');
  await openTab('Home');

  await openTab('Learn');

  expect(screen.getByRole(TAB_ROLE, { name: 'Gems' })).toBeSelected();
});

test('before placement, the archive leads to the answers about placement', async () => {
  await launchWithGems({ data: { profile: createProfile({ placementDate: null }) } });
  await openTab('Learn');
  await openTab('Gems');

  await pressButton('Read about placement');

  expect(screen.getByRole('radio', { name: 'Placement' })).toBeChecked();
});
