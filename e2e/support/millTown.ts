import {MapBuilder} from '../../tools/maps/MapBuilder';

/** A high street, with a right turn into Mill Lane after 600 m. */
export const town = new MapBuilder();
town.road(
  [
    [0, -200],
    [0, 600],
    [0, 1200],
  ],
  {highway: 'primary', name: 'High Street', maxspeed: '50'},
);
town.road(
  [
    [-400, 600],
    [0, 600],
    [700, 600],
  ],
  {name: 'Mill Lane', maxspeed: '30'},
);
town.node([500, 610], {
  amenity: 'cafe',
  name: 'Old Mill Café',
  'addr:street': 'Mill Lane',
  'addr:housenumber': '5',
});
town.node([10, 1000], {amenity: 'school', name: 'Millbrook School'});

/** Gives the page a recognizer that hears one sentence. */
export async function hearing(page, sentence: string) {
  await page.context().grantPermissions(['microphone']);
  await page.addInitScript(transcript => {
    window.SpeechRecognition = class {
      start() {
        const result = Object.assign([{transcript}], {isFinal: true});
        setTimeout(() => this.onresult({results: [result]}), 300);
      }
      abort() {}
    };
  }, sentence);
}
