import { createIncomingQueue } from './incoming';

const ITEM = { kind: 'text', text: 'hello' };

function collectItems(queue) {
  const items = [];
  const unsubscribe = queue.subscribe(item => items.push(item));
  return { items, unsubscribe };
}

test('keeps an item until there is a subscriber', () => {
  const queue = createIncomingQueue();
  collectItems(queue).unsubscribe();

  queue.emit(ITEM);

  expect(collectItems(queue).items).toEqual([ITEM]);
});

test('delivers a kept item only once', () => {
  const queue = createIncomingQueue();
  queue.emit(ITEM);
  collectItems(queue).unsubscribe();

  expect(collectItems(queue).items).toEqual([]);
});

test('delivers a new item to every subscriber', () => {
  const queue = createIncomingQueue();
  const subscribers = [collectItems(queue), collectItems(queue)];

  queue.emit(ITEM);

  expect(subscribers.map(({ items }) => items)).toEqual([[ITEM], [ITEM]]);
});
