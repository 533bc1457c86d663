/**
 * Places that everyone knows, with the names that no rule gives. Each row is the county or district
 * it is in, its importance, and its names, of which the map must have one.
 */
// prettier-ignore
export const WELL_KNOWN: [area: string, importance: number, names: string][] = [
  ['臺北市中正區', 85, '臺北車站|北車|Taipei Main Station'],
  ['臺北市信義區', 90, '台北101|101|101大樓|台北101大樓|Taipei 101'],
  ['士林區', 80, '國立故宮博物院|故宮|台北故宮|National Palace Museum'],
  ['太保市', 60, '國立故宮博物院南部院區|故宮南院'],
  ['臺北市中正區', 76, '中正紀念堂|國立中正紀念堂|Chiang Kai-shek Memorial Hall|CKS Memorial Hall'],
  ['臺北市信義區', 68, '國立國父紀念館|國父紀念館|Sun Yat-sen Memorial Hall'],
  ['臺北市中正區', 68, '總統府|Presidential Office Building'],
  ['臺北市中山區', 62, '圓山大飯店|圓山飯店|Grand Hotel'],
  ['萬華區', 70, '艋舺龍山寺|龍山寺|Longshan Temple'],
  ['萬華區', 72, '西門町|西門町商圈'],
  ['文山區', 72, '臺北市立動物園|木柵動物園|台北動物園|Taipei Zoo'],
  ['臺北市信義區', 54, '象山|Elephant Mountain'],
  ['松山區', 62, '臺北小巨蛋|小巨蛋|Taipei Arena'],
  ['臺北市信義區', 62, '臺北大巨蛋|大巨蛋|Taipei Dome'],
  ['臺北市信義區', 58, '松山文創園區|松菸|松山菸廠'],
  ['臺北市中正區', 58, '華山1914文化創意產業園區|華山文創園區|華山1914'],
  ['臺北市中山區', 56, '臺北市立美術館|北美館|Taipei Fine Arts Museum'],
  ['南港區', 60, '台北南港展覽館1館|南港展覽館一館|南港展覽館|Nangang Exhibition Center'],
  ['士林區', 72, '士林夜市|士林觀光夜市'],
  ['臺北市', 72, '陽明山國家公園|陽明山'],
  ['臺北市大安區', 72, '國立臺灣大學|National Taiwan University|NTU'],
  ['臺北市', 76, '臺北松山機場|松山機場|臺北國際航空站|Songshan Airport|TSA'],
  ['大園區', 92, '臺灣桃園國際機場|桃園機場|桃園國際機場|桃機|中正機場|Taoyuan International Airport|TPE'],
  ['小港區', 78, '高雄國際機場|高雄機場|小港機場|KHH'],
  ['臺中市', 68, '臺中國際機場|臺中清泉崗機場|台中機場|清泉崗機場|RMQ'],
  ['瑞芳區', 76, '九份老街|九份'],
  ['萬里區', 68, '野柳地質公園|野柳|Yehliu Geopark'],
  ['淡水區', 60, '淡水紅毛城|紅毛城|Fort San Domingo'],
  ['淡水區', 62, "淡水漁人碼頭|漁人碼頭|Fisherman's Wharf"],
  ['新竹', 62, '新竹科學園區|新竹科學工業園區|竹科|Hsinchu Science Park'],
  ['關西鎮', 66, '六福村主題遊樂園|六福村|Leofoo Village'],
  ['臺中市', 64, '國立自然科學博物館|科博館'],
  ['臺中市', 58, '國立臺灣美術館|國美館'],
  ['臺中市', 60, '臺中國家歌劇院|台中歌劇院|National Taichung Theater'],
  ['西屯區', 70, '逢甲夜市|逢甲商圈'],
  ['魚池鄉', 86, '日月潭|Sun Moon Lake'],
  ['仁愛鄉', 72, '清境農場|清境'],
  ['鹿谷鄉', 68, '溪頭自然教育園區|溪頭森林遊樂區|溪頭'],
  ['阿里山鄉', 80, '阿里山國家森林遊樂區|阿里山森林遊樂區|阿里山'],
  ['臺南市', 68, '赤崁樓|赤嵌樓|Chihkan Tower|Fort Provintia'],
  ['安平區', 68, '安平古堡|Fort Zeelandia|Anping Fort'],
  ['仁德區', 68, '奇美博物館|Chimei Museum'],
  ['苓雅區', 62, '高雄85大樓|85大樓|東帝士85國際廣場|85 Sky Tower'],
  ['高雄市', 66, '駁二藝術特區|駁二|Pier-2 Art Center'],
  ['左營區', 62, '蓮池潭|蓮池潭風景區|Lotus Pond'],
  ['大樹區', 66, '佛光山佛陀紀念館|佛陀紀念館|Fo Guang Shan Buddha Museum'],
  ['高雄市', 58, '國立科學工藝博物館|科工館'],
  ['車城鄉', 68, '國立海洋生物博物館|海生館'],
  ['恆春鎮', 78, '墾丁|墾丁大街'],
  ['秀林鄉', 82, '太魯閣國家公園|太魯閣|Taroko Gorge|Taroko National Park'],
];

/** Long forms, and what people say for them. They also shorten any name that holds them. */
// prettier-ignore
export const SHORT_FORMS: Record<string, string> = {
  臺灣大學醫學院附設醫院: '台大醫院', 成功大學醫學院附設醫院: '成大醫院', 臺灣大學: '台大',
  臺灣師範大學: '師大', 臺灣科技大學: '台科大', 臺北科技大學: '北科大', 臺北醫學大學: '北醫',
  臺北藝術大學: '北藝大', 臺灣藝術大學: '台藝大', 臺北大學: '北大', 臺灣海洋大學: '海大', 政治大學: '政大',
  清華大學: '清大', 陽明交通大學: '交大', 交通大學: '交大', 成功大學: '成大', 中興大學: '興大',
  中央大學: '央大', 輔仁大學: '輔大', 高雄醫學大學: '高醫', 高雄師範大學: '高師大', 彰化師範大學: '彰師大',
  雲林科技大學: '雲科大', 屏東科技大學: '屏科大', 高雄科技大學: '高科大', 中國醫藥大學: '中國醫',
  中央研究院: '中研院', 工業技術研究院: '工研院', 臺北榮民總醫院: '北榮', 臺中榮民總醫院: '中榮',
  高雄榮民總醫院: '高榮', 三軍總醫院: '三總', 建國高級中學: '建中', 建國中學: '建中',
  第一女子高級中學: '北一女',
  臺灣積體電路製造: '台積電', 臺灣積體電路: '台積電', 臺灣電力: '台電', 世界貿易中心: '世貿',
};

/** Kinds of place, and their short forms. */
// prettier-ignore
export const SHORT_KINDS: Record<string, string> = {
  國民小學: '國小', 國民中學: '國中', 第一高級中等學校: '一中', 第一高級中學: '一中', 女子高級中等學校: '女中',
  女子高級中學: '女中', 高級中等學校: '高中', 高級中學: '高中', 高級工業職業學校: '高工',
  高級商業職業學校: '高商', 科技大學: '科大', 榮民總醫院: '榮總', 紀念醫院: '醫院', 綜合醫院: '醫院',
  國際商業銀行: '銀行', 商業儲蓄銀行: '銀行', 商業銀行: '銀行', 觀光夜市: '夜市', 國際機場: '機場',
  航空站: '機場', 大飯店: '飯店', 服務區: '休息站', 國家森林遊樂區: '森林遊樂區', 股份有限公司: '',
};
