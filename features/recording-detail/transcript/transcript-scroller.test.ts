import { TranscriptScroller } from './transcript-scroller';

/** A list of 1000 pt items below a 100 pt header, in a 600 pt viewport. */
function createScroller(scrollOffset = 0) {
    const scrollToIndex = jest.fn();
    const scroller = new TranscriptScroller();
    scroller.attachList({
        scrollToIndex,
        getLayout: index => ({ y: index * 1000, height: 1000 }),
        getWindowSize: () => ({ height: 600 }),
        getFirstItemOffset: () => 100,
        getAbsoluteLastScrollOffset: () => scrollOffset,
    });
    return { scroller, scrollToIndex };
}

test('divides an item that is taller than the viewport', () => {
    expect(createScroller().scroller.getRegion(2, 0.95)).toEqual({ itemIndex: 2, offset: 900, height: 100 });
});

test.each([
    ['none', 500],
    ['partial', 700],
    ['full', 1000],
    ['none', 1400],
])('reports the visibility %s at a scroll offset of %d', (expectedVisibility, scrollOffset) => {
    expect(createScroller(scrollOffset).scroller.getVisibility({ itemIndex: 1, offset: 0, height: 300 })).toBe(expectedVisibility);
});

test('applies only the latest of several waiting requests', async () => {
    const { scroller, scrollToIndex } = createScroller();
    await Promise.all([1, 11, 110].map(itemIndex => scroller.scrollToRegion(scroller.getRegion(itemIndex, 0), false)));
    expect(scrollToIndex.mock.calls).toMatchObject([[{ index: 110 }]]);
});
