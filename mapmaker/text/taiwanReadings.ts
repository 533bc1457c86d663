// Where Taiwan, or a place name, reads a character differently from a mainland dictionary of prose.

/** A character's usual reading in a name, where no word of the dictionary or below holds it. */
// prettier-ignore
export const CHARACTER_READINGS: Record<string, string> = {
  長: 'chang', 曾: 'zeng', 廈: 'xia', 都: 'du', 柏: 'bo', 圳: 'zun', 埤: 'pi', 埔: 'pu', 朴: 'pu',
  堡: 'bao', 樂: 'le', 地: 'di', 藏: 'zang', 什: 'shi', 陂: 'pi', 崁: 'kan', 壢: 'li', 磘: 'yao',
  堤: 'ti', 崖: 'yai', 暫: 'zhan', 蝸: 'gua', 癌: 'ai', 攜: 'xi', 括: 'gua', 那: 'na', 得: 'de',
  仔: 'zi', 莘: 'xin', 茄: 'qie', 塭: 'wen', 廍: 'bu', 坔: 'lan', 湳: 'nan', 檨: 'she', 蚵: 'ke',
  '𩻸': 'jie', 粿: 'guo', 焿: 'geng', 爌: 'kong', 焢: 'kong', 嵵: 'shi', 乾: 'gan', 澳: 'ao', 泊: 'bo',
};

// prettier-ignore
export const WORD_READINGS: Record<string, string> = {
  垃圾: 'le se', 三重: 'san chong', 二重: 'er chong', 四重: 'si chong', 五重: 'wu chong',
  頭重: 'tou chong', 重慶: 'chong qing', 重陽: 'chong yang', 重新: 'chong xin', 重安: 'chong an',
  重光: 'chong guang', 重興: 'chong xing', 重化: 'chong hua', 重和: 'chong he', 重愛: 'chong ai',
  重信: 'chong xin', 重立: 'chong li', 重義: 'chong yi', 重溪: 'chong xi', 重劃: 'chong hua',
  茄萣: 'qie ding', 茄苳: 'jia dong', 茄冬: 'jia dong', 雪茄: 'xue jia', 音樂: 'yin yue',
  樂器: 'yue qi', 樂團: 'yue tuan', 國樂: 'guo yue', 里長: 'li zhang', 村長: 'cun zhang',
  校長: 'xiao zhang', 家長: 'jia zhang', 船長: 'chuan zhang', 成長: 'cheng zhang',
  典藏: 'dian cang', 收藏: 'shou cang', 珍藏: 'zhen cang', 藏壽司: 'zang shou si', 乾隆: 'qian long',
  乾坤: 'qian kun', 乾華: 'qian hua', 牛仔: 'niu zai', 銀行: 'yin hang', 分行: 'fen hang',
  商行: 'shang hang', 車行: 'che hang', 五金行: 'wu jin hang', 水果行: 'shui guo hang',
  茶行: 'cha hang', 藥行: 'yao hang', 眼鏡行: 'yan jing hang', 電器行: 'dian qi hang',
  材料行: 'cai liao hang', 水電行: 'shui dian hang', 輪胎行: 'lun tai hang', 總行: 'zong hang',
  車行地下道: 'che xing di xia dao', 會計: 'kuai ji', 便當: 'bian dang', 便利: 'bian li',
  空調: 'kong tiao', 調查: 'diao cha', 朝陽: 'chao yang', 朝食: 'zhao shi', 人參: 'ren shen',
  深圳: 'shen zhen', 貝殼: 'bei ke', 什麼: 'shen me', 薄荷: 'bo he',
};
