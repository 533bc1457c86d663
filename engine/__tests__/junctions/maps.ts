import type { DrawOptions } from '../../../dev/maps/drawMap';
import { VIADUCT, draw, freeway, oneWay, ramp, road } from '../steps/drive';

/** A freeway with a gantry at T and an exit at B that climbs, then meets a county road at G. */
export const freewayExit = (more: Partial<DrawOptions> = {}) =>
  draw(
    `
      A-----T------B--------------------C
      .                D-E-F
      .
      .               H------G------I`,
    {
      gridM: 50,
      ways: {
        ATBC: freeway('3', { lanes: '3' }),
        BD: ramp({ destination: '石碇;宜蘭' }),
        DEF: ramp(VIADUCT),
        FG: ramp(),
        HGI: road('secondary', '北深路', { ref: '106' }),
      },
      nodes: {
        B: { highway: 'motorway_junction', name: '深坑交流道', ref: '16' },
        T: { highway: 'toll_gantry', ref: '03F-015.0S' },
      },
      ...more,
    }
  );

/** An avenue that crosses a lane at K, then a divided road at B and C. */
export const avenue = () =>
  draw(
    `
      .             EH
      .             ||
      .             ||
      .             ||
      .      M      ||
      A------K------BC------D
      .      N      ||
      .             ||
      .             ||
      .             ||
      .             FG`,
    {
      gridM: 20,
      ways: {
        AK: oneWay('primary', '信義路'),
        KB: oneWay('primary', '信義路', { 'turn:lanes': 'left|through|through;right' }),
        BCD: oneWay('primary', '信義路'),
        EBF: oneWay('secondary', '敦化南路'),
        GCH: oneWay('secondary', '敦化南路'),
        MKN: road('residential', '四維街'),
      },
    }
  );
