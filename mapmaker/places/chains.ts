import type { PlaceCategory } from '@shunlu/engine/search/types';

/** The names that each chain goes by, on its signs, on the map and in speech. */
// prettier-ignore
export const CHAINS: Partial<Record<PlaceCategory, string[]>> = {
  convenience: [
    '7-Eleven|7-11|小七|統一超商|Seven Eleven|Seven', '全家便利商店|全家|FamilyMart|全家超商',
    '萊爾富|Hi-Life', 'OK超商|OK|OK Mart|OK便利商店|Circle K',
  ],
  supermarket: [
    '全聯福利中心|全聯|PX Mart', '家樂福|Carrefour', '好市多|Costco', '大潤發|RT-Mart', '愛買|A.mart',
    '美廉社|Simple Mart',
  ],
  restaurant: [
    "麥當勞|McDonald's", '肯德基|KFC', '摩斯漢堡|摩斯|MOS Burger', '漢堡王|Burger King',
    '必勝客|Pizza Hut', "達美樂|Domino's", '鼎泰豐|Din Tai Fung', '吉野家|Yoshinoya',
    '壽司郎|Sushiro', '爭鮮|Sushi Express',
  ],
  cafe: ['星巴克|Starbucks', '路易莎咖啡|路易莎|Louisa', '85度C|85°C'],
  fuel: ['台灣中油|中油|中國石油|CPC', '台塑石油|台塑|台亞|Formosa'],
  pharmacy: ['屈臣氏|Watsons', '康是美|Cosmed'],
  charging: ['特斯拉|Tesla'],
  mall: ['新光三越|Shin Kong Mitsukoshi', '遠東百貨|遠百|大遠百', '太平洋崇光|SOGO'],
  shop: ['宜家家居|宜家|IKEA', '無印良品|MUJI', '迪卡儂|Decathlon', '寶雅|POYA', '優衣庫|UNIQLO', '宜得利|Nitori'],
  bank: [
    '臺灣銀行|台銀|Bank of Taiwan', '合作金庫|合庫', '中國信託|中信|中信銀行|CTBC', '臺灣土地銀行|土地銀行|土銀',
    '第一商業銀行|第一銀行|一銀', '彰化商業銀行|彰化銀行|彰銀', '臺灣中小企業銀行|臺灣企銀|台企銀',
  ],
};
