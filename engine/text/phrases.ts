import type { Language } from './language';

// Every word that guidance writes or says. `{name}` marks a value. No phrase puts two values side
// by side, so that a voice never runs a road's number into a distance or an exit's number.

const zh = {
  /** What to do with the wheel. */
  move: {
    left: '左轉',
    right: '右轉',
    slightLeft: '向左前方轉',
    slightRight: '向右前方轉',
    sharpLeft: '向左後方轉',
    sharpRight: '向右後方轉',
    keepLeft: '靠左',
    keepRight: '靠右',
    keepMiddle: '走中間',
    inner: '靠內側',
    outer: '靠外側',
    straight: '直行',
    uturn: '迴轉',
  },
  /** Where that move takes the car. */
  way: {
    up: '{move}上高架',
    down: '{move}下匝道',
    ground: '{move}走平面',
    bridge: '{move}上橋',
    under: '{move}走地下道',
    ramp: '{move}上匝道',
    exit: '{move}下交流道',
    namedExit: '{move}下{interchange}',
    numberedExit: '{move}從{number}號出口離開',
    namedNumberedExit: '{move}下{interchange}',
    restArea: '{move}進入{interchange}',
    atInterchange: '在{interchange}{move}',
    merge: '匯入主線',
    roundabout: '進入圓環',
    roundaboutExit: '在圓環走第{ordinal}個出口',
    depart: '向{compass}出發',
  },
  road: {
    onto: '{action}進入{road}',
    ontoAfterWay: '{action}，進入{road}',
    join: '{action}，接{road}',
    stay: '{action}，繼續走{road}',
    merge: '匯入{road}',
    depart: '沿{road}向{compass}出發',
    toward: '{action}，往{places}',
  },
  compass: { north: '北', east: '東', south: '南', west: '西' },
  bound: { north: '{road}北上', east: '{road}東向', south: '{road}南下', west: '{road}西向' },
  side: { left: '左側', right: '右側' },
  list: '、',
  written: {
    arrive: '抵達目的地',
    arriveBeside: '抵達目的地，在您的{side}',
    destination: '目的地',
    destinationBeside: '目的地在{side}',
    toward: '往{places}',
    exitNumber: '出口 {number}',
    roundaboutExit: '圓環第 {number} 個出口',
    up: '上高架',
    down: '下匝道',
    ground: '走平面',
    bridge: '上橋',
    under: '走地下道',
    inner: '靠內側',
    outer: '靠外側',
  },
  spoken: {
    metres: '{amount}公尺',
    kilometre: '{amount}公里',
    kilometres: '{amount}公里',
    ahead: '{distance}後，{instruction}',
    then: '{instruction}，接著{next}',
    arriveAhead: '抵達目的地',
    arriveAheadBeside: '抵達目的地，在您的{side}',
    arrived: '已抵達目的地',
    arrivedBeside: '已抵達目的地，在您的{side}',
    sentence: '{text}。',
  },
  notice: {
    rerouting: '重新規劃路線',
    rerouteFailed: '目前找不到路線，請先回到道路上',
    fasterRoute: '已改走較快的路線，可節省{minutes}分鐘',
    signalLost: '衛星訊號中斷',
    signalBack: '衛星訊號已恢復',
    paused: '導航已暫停',
    camera: '前方有測速照相',
    tunnelCameras: '隧道內有測速照相',
    averageZone: '前方進入區間測速路段',
    averageZoneEnd: '區間測速結束',
    withLimit: '{notice}，速限{limit}公里',
    longStretch: '繼續行駛{distance}',
    longStretchOn: '沿{road}繼續行駛{distance}',
  },
};

export type Phrases = typeof zh;

const en: Phrases = {
  move: {
    left: 'turn left',
    right: 'turn right',
    slightLeft: 'bear left',
    slightRight: 'bear right',
    sharpLeft: 'turn sharp left',
    sharpRight: 'turn sharp right',
    keepLeft: 'keep left',
    keepRight: 'keep right',
    keepMiddle: 'keep to the middle',
    inner: 'keep left in the inner lanes',
    outer: 'keep right in the outer lanes',
    straight: 'go straight',
    uturn: 'make a U-turn',
  },
  way: {
    up: '{move} and take the elevated road',
    down: '{move} and take the ramp down',
    ground: '{move} at street level',
    bridge: '{move} and take the bridge',
    under: '{move} and take the underpass',
    ramp: '{move} and take the ramp',
    exit: '{move} and take the exit',
    namedExit: '{move} and exit at {interchange}',
    numberedExit: '{move} and take exit {number}',
    namedNumberedExit: '{move} and take exit {number} at {interchange}',
    restArea: '{move} into {interchange}',
    atInterchange: '{move} at {interchange}',
    merge: 'merge',
    roundabout: 'enter the roundabout',
    roundaboutExit: 'at the roundabout, take the {ordinal} exit',
    depart: 'head {compass}',
  },
  road: {
    onto: '{action} onto {road}',
    ontoAfterWay: '{action} onto {road}',
    join: '{action} to join {road}',
    stay: '{action} to stay on {road}',
    merge: 'merge onto {road}',
    depart: 'head {compass} on {road}',
    toward: '{action}, toward {places}',
  },
  compass: { north: 'north', east: 'east', south: 'south', west: 'west' },
  bound: { north: '{road} north', east: '{road} east', south: '{road} south', west: '{road} west' },
  side: { left: 'left', right: 'right' },
  list: ' and ',
  written: {
    arrive: 'Arrive at your destination',
    arriveBeside: 'Arrive at your destination, on the {side}',
    destination: 'Destination',
    destinationBeside: 'Destination on the {side}',
    toward: 'to {places}',
    exitNumber: 'Exit {number}',
    roundaboutExit: 'Roundabout exit {number}',
    up: 'Elevated road',
    down: 'Ramp down',
    ground: 'Street level',
    bridge: 'Bridge',
    under: 'Underpass',
    inner: 'Inner lanes',
    outer: 'Outer lanes',
  },
  spoken: {
    metres: '{amount} metres',
    kilometre: '{amount} kilometre',
    kilometres: '{amount} kilometres',
    ahead: 'in {distance}, {instruction}',
    then: '{instruction}, then {next}',
    arriveAhead: 'you will reach your destination',
    arriveAheadBeside: 'your destination is on the {side}',
    arrived: 'you have arrived',
    arrivedBeside: 'you have arrived. Your destination is on the {side}',
    sentence: '{text}.',
  },
  notice: {
    rerouting: 'rerouting',
    rerouteFailed: 'no route from here. Please return to a road',
    fasterRoute: 'taking a faster route, which saves {minutes} minutes',
    signalLost: 'satellite signal lost',
    signalBack: 'satellite signal is back',
    paused: 'guidance paused',
    camera: 'speed camera ahead',
    tunnelCameras: 'speed cameras in this tunnel',
    averageZone: 'average speed zone ahead',
    averageZoneEnd: 'end of the average speed zone',
    withLimit: '{notice}. The limit is {limit}',
    longStretch: 'continue for {distance}',
    longStretchOn: 'continue on {road} for {distance}',
  },
};

export const PHRASES: Record<Language, Phrases> = { zh, en };

/** Each phrase cut up once, with the names of its values at the odd places. */
const pieces = new Map<string, string[]>();

/** Puts values into a phrase. A value is never read as a phrase itself. */
export function fill(phrase: string, values: Record<string, string | number | undefined>): string {
  let parts = pieces.get(phrase);
  if (!parts) pieces.set(phrase, (parts = phrase.split(/[{}]/)));
  let text = parts[0];
  for (let i = 1; i < parts.length; i += 2) text += `${values[parts[i]] ?? ''}${parts[i + 1]}`;
  return text;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
