export async function yieldIfDue(timeSlicer) {
  if (timeSlicer.isYieldDue()) {
    await timeSlicer.yieldToEventLoop();
  }
}

/** `items.map(mapItem)`, yielding to the event loop between items. */
export async function mapWithYields(items, timeSlicer, mapItem) {
  const results = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
  return results;
}
