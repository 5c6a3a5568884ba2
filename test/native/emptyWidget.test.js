import { readProjectFile } from './nativeSources.js';

// These tests read the native sources without running them. Each covers one step from a missing
// snapshot file to the text on the widget.

/** Returns the file at `filePath` under widgets/, with each run of whitespace as one space. */
function readWidgetSource(filePath) {
  return readProjectFile(`widgets/${filePath}`).replace(/\s+/g, ' ');
}

describe('iOS', () => {
  test('check 11: a missing file is read as a nil snapshot', () => {
    expect(readWidgetSource('ios/Snapshot.swift')).toMatch(
      /guard [^{]*let data = try\? Data\(contentsOf: [^{]* else { return nil }/,
    );
  });

  test.each(['priceState', 'forecastState', 'solarState'])(
    'check 11: a nil snapshot makes %s the noPrices message',
    (stateName) => {
      const [, stateSource] = readWidgetSource('ios/WidgetState.swift').split(`var ${stateName}:`);

      expect(stateSource).toMatch(
        /^[^{]+{ guard let snapshot = snapshot else { return \.message\(\.noPrices\) }/,
      );
    },
  );

  test('check 11: the noPrices message reads "Open the app to load prices"', () => {
    expect(readWidgetSource('ios/WidgetState.swift')).toMatch(
      /let noPrices = WidgetMessage\( ?text: "Open the app to load prices"/,
    );
  });

  test('check 11: a home-screen widget draws the text of its message', () => {
    const source = readWidgetSource('ios/MessageViews.swift');

    expect(source).toContain('case .message(let message): MessageView(message: message)');
    expect(source).toContain('Text(message.text)');
  });
});

describe('Android', () => {
  test('check 11: a missing file is read as a null snapshot', () => {
    expect(readWidgetSource('android/kotlin/Snapshot.kt')).toMatch(
      /return try {[^}]*readText\(\)[^}]*} catch \(error: IOException\) { null }/,
    );
  });

  test('check 11: a null snapshot selects the widget_no_prices string', () => {
    const source = readWidgetSource('android/kotlin/WidgetState.kt');

    expect(source).toContain(
      'if (snapshot == null) { return buildMessageViews(widget, WidgetMessage.NO_PRICES) }',
    );
    expect(source).toContain('NO_PRICES(R.string.widget_no_prices,');
  });

  test('check 11: the small widget shows widget_no_prices before any code runs', () => {
    const providerInfo = readWidgetSource('android/res/xml/widget_small_info.xml');
    const frameLayout = readWidgetSource('android/res/layout/widget_frame.xml');
    const messageLayout = readWidgetSource('android/res/layout/widget_message.xml');

    expect(providerInfo).toContain('android:initialLayout="@layout/widget_frame"');
    expect(frameLayout).toContain('<include layout="@layout/widget_message" />');
    expect(messageLayout).toContain('android:text="@string/widget_no_prices"');
  });

  test('check 11: widget_no_prices reads "Open the app to load prices"', () => {
    expect(readWidgetSource('android/res/values/widget_strings.xml')).toContain(
      '<string name="widget_no_prices">Open the app to load prices</string>',
    );
  });
});
