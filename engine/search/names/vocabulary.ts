import { withSignedNumerals } from '../addresses/spelling';
import { fold } from '../text/fold';
import type { PlaceCategory } from '../types';

/** The words for kinds of place, in both languages. */
// prettier-ignore
const KINDS: [PlaceCategory[], string][] = [
  [['fuel'], '加油站 加油 ㄐㄧㄓ jyz gas gasstation petrol petrolstation fuel'],
  [['charging'], '充電站 充電樁 充電 超充 超充站 超級充電站 charging chargingstation charger evcharger evcharging'],
  [['parking'], '停車場 停車 停車位 ㄊㄔㄔ tcc parking parkinglot carpark'],
  [['restArea'], '服務區 休息站 休息區 restarea reststop servicearea'],
  [['carService'], '修車 修車廠 汽車保養 保養廠 汽車維修 carrepair mechanic'],
  [['toilets'], '廁所 公廁 洗手間 公共廁所 toilet toilets restroom wc'],
  [['interchange'], '交流道 interchange'],
  [['station'], '車站 火車站 台鐵 station trainstation railwaystation'],
  [['metro'], '捷運 捷運站 mrt metro mrtstation metrostation'],
  [['busStation'], '轉運站 客運站 busstation busterminal'],
  [['airport'], '機場 airport'],
  [['port'], '港口 碼頭 port ferry harbor harbour'],
  [['restaurant'], '餐廳 美食 吃飯 restaurant restaurants food'],
  [['cafe'], '咖啡廳 咖啡店 咖啡館 cafe coffeeshop'],
  [['convenience'], '便利商店 便利店 超商 conveniencestore'],
  [['supermarket'], '超市 超級市場 賣場 大賣場 量販店 supermarket grocery'],
  [['market'], '市場 菜市場 market'],
  [['mall'], '百貨公司 購物中心 商場 mall shoppingmall departmentstore'],
  [['hotel'], '飯店 旅館 住宿 酒店 hotel hotels'],
  [['camping'], '露營 露營區 camping campsite campground'],
  [['hospital'], '醫院 急診 hospital emergency'],
  [['clinic'], '診所 clinic doctor'],
  [['pharmacy'], '藥局 藥房 藥妝店 pharmacy drugstore'],
  [['police'], '警察局 警局 派出所 police policestation'],
  [['post'], '郵局 postoffice'],
  [['bank'], '銀行 提款機 bank atm'],
  [['school'], '學校 school'],
  [['university'], '大學 university college'],
  [['worship'], '寺廟 廟宇 temple shrine'],
  [['park'], '公園 park'],
  [['museum'], '博物館 museum'],
  [['heritage'], '古蹟 historicsite'],
  [['beach'], '海灘 沙灘 海邊 beach'],
  [['hotSpring'], '溫泉 泡湯 hotspring hotsprings'],
  [['attraction', 'heritage', 'museum'], '景點 attraction attractions sights'],
];

let kinds: Map<string, PlaceCategory[]> | undefined;

export function kindNamed(foldedWord: string): PlaceCategory[] | undefined {
  kinds ??= new Map(
    KINDS.flatMap(([categories, words]) =>
      words.split(' ').map((word) => [fold(word), categories] as const)
    )
  );
  return kinds.get(foldedWord);
}

/**
 * Most places have no English name in the data. Their English is pinyin but for these words: old
 * spellings that the signs keep, and the nouns that are translated.
 */
// prettier-ignore
const CHINESE_FOR: Record<string, string> = {
  'new taipei': '新北', taipei: '台北', keelung: '基隆', hsinchu: '新竹', taichung: '台中',
  chiayi: '嘉義', kaohsiung: '高雄', pingtung: '屏東', hualien: '花蓮', taitung: '台東', kinmen: '金門',
  matsu: '馬祖', tamsui: '淡水', lukang: '鹿港', taroko: '太魯閣', cijin: '旗津', cingjing: '清境',
  kenting: '墾丁', gondola: '纜車', 'memorial hall': '紀念',
  yehliu: '野柳', 'sun moon lake': '日月潭', 'green island': '綠島', 'orchid island': '蘭嶼',
  roosevelt: '羅斯福', civic: '市民', 'night market': '夜市', 'old street': '老街',
  'national park': '國家公園', 'forest park': '森林公園', 'visitor center': '遊客中心',
  'main station': '車站', 'train station': '車站', 'railway station': '車站', station: '站',
  'high speed rail': '高鐵', hsr: '高鐵', thsr: '高鐵', mrt: '捷運', 'city hall': '市政府',
  'city hall rd': '市府路', 'city hall road': '市府路', 'terminal 1': '第一航廈', 'terminal 2': '第二航廈',
  'international airport': '機場', airport: '機場', interchange: '交流道', 'service area': '服務區',
  'hot springs': '溫泉', 'hot spring': '溫泉', waterfall: '瀑布', falls: '瀑布', reservoir: '水庫',
  wetlands: '濕地', wetland: '濕地', lighthouse: '燈塔', trail: '步道', farm: '農場', zoo: '動物園',
  park: '公園', market: '市場', hospital: '醫院', university: '大學', library: '圖書館', national: '國立',
  'art museum': '美術館', museum: '博物館', bridge: '橋', tunnel: '隧道', mountain: '山', harbor: '港',
  cliff: '斷崖', cliffs: '斷崖', coffee: '咖啡', road: '路', rd: '路', street: '街', st: '街',
  boulevard: '大道', blvd: '大道', east: '東', west: '西', south: '南', north: '北',
  'e rd': '東路', 'w rd': '西路', 's rd': '南路', 'n rd': '北路', 'e road': '東路', 'w road': '西路',
  's road': '南路', 'n road': '北路', '1st': '一', '2nd': '二', '3rd': '三', '4th': '四', '5th': '五',
  '6th': '六', '7th': '七', '8th': '八', '9th': '九', '10th': '十',
};

const ENGLISH_WORDS = new RegExp(
  `\\b(${Object.keys(CHINESE_FOR)
    .sort((a, b) => b.length - a.length)
    .join('|')})\\b`,
  'g'
);

/** `shilin night market` becomes `shilin 夜市`, which the name's readings then match. */
export function withChineseWords(foldedWords: string): string {
  return foldedWords
    .replace(ENGLISH_WORDS, (word) => fold(CHINESE_FOR[word]))
    .replace(/(?:^| )sec(?:tion)? ?(\d)\b/, (_, digit) => withSignedNumerals(` ${digit}段`))
    .trimStart();
}
