import {
  advanceTime,
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  setOnline,
} from '@test/app';
import { createFaqItem, serveContent } from '@test/content';
import { createPhone } from '@test/phone';
import { screen } from '@testing-library/react-native';

const FAQ_ITEMS = [
  createFaqItem(1, { category: 'placement', answer: 'Ask about pain relief.' }),
  createFaqItem(2, { category: 'bleeding' }),
];

async function openFaq({ items = FAQ_ITEMS, mode = 'normal', isOnline = true } = {}) {
  const phone = await createPhone();
  serveContent(phone, 'faq', items);
  phone.apiTransport.mode = mode;
  phone.connectivity.setOnline(isOnline);
  await launchApp(phone);
  await openTab('Learn');
  return phone;
}

function listQuestions() {
  return screen.queryAllByText(/^Question \d+$/).map((element) => element.props.children);
}

describe('answers', () => {
  test('pressing a question shows its answer and source', async () => {
    await openFaq();

    await pressButton('Question 2');

    expect(screen.getByText('Answer 2')).toBeOnTheScreen();
    expect(screen.getByText('Source: Patient leaflet')).toBeOnTheScreen();
  });

  test('pressing the question again hides the answer', async () => {
    await openFaq();

    await pressButton('Question 2');
    await pressButton('Question 2');

    expect(screen.queryByText('Answer 2')).toBeNull();
  });

  test.each([
    ['a list item', 'Periods get:\r\n\r\n• lighter\r\n• shorter', 'lighter'],
    ['markup as text', '<b>1 & 2</b>', '<b>1 & 2</b>'],
  ])('shows %s', async (_description, answer, expectedText) => {
    await openFaq({ items: [createFaqItem(1, { answer })] });

    await pressButton('Question 1');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('renders only the first rows of a long FAQ', async () => {
    await openFaq({ items: Array.from({ length: 500 }, (_, index) => createFaqItem(index)) });

    expect(listQuestions()).toContain('Question 0');
    expect(listQuestions().length).toBeLessThan(50);
  });
});

describe('filtering', () => {
  test('a category shows only its questions', async () => {
    await openFaq();

    await pressControl('radio', 'Placement');

    expect(listQuestions()).toEqual(['Question 1']);
  });

  test('a search covers every category', async () => {
    await openFaq();
    await pressControl('radio', 'Bleeding');

    await enterText('Search the answers', 'RELIEF pain');

    expect(listQuestions()).toEqual(['Question 1']);
  });

  test.each(['Clear search', 'Show all questions'])(
    '"%s" ends a search without results',
    async (buttonName) => {
      await openFaq();
      await enterText('Search the answers', 'swimming');

      await pressButton(buttonName);

      expect(listQuestions()).toEqual(['Question 1', 'Question 2']);
    },
  );
});

describe('without cached content', () => {
  test('shows a loading state while the server is slow', async () => {
    await openFaq({ mode: 'delay' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('asks for a connection when offline', async () => {
    await openFaq({ isOnline: false });

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  test('offers medical help when offline', async () => {
    await openFaq({ isOnline: false });

    expect(screen.getByRole('button', { name: /When to get medical help/ })).toBeOnTheScreen();
  });

  test('loads when the connection returns', async () => {
    const phone = await openFaq({ isOnline: false });

    await setOnline(phone, true);

    expect(listQuestions()).toHaveLength(2);
  });

  test('loads on a retry after a server error', async () => {
    const phone = await openFaq({ mode: 'refuse' });
    await advanceTime(10_000);
    phone.apiTransport.mode = 'normal';

    await pressButton('Try again');

    expect(listQuestions()).toHaveLength(2);
  });

  test('says so when the server has no answers', async () => {
    await openFaq({ items: [] });

    expect(screen.getByText('No answers yet')).toBeOnTheScreen();
  });
});
