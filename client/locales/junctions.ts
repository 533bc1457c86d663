export const en = {
  ramp: 'Picture of the fork ahead',
  intersection: 'Picture of the intersection ahead',
  toll: 'Picture of the toll gantry ahead',
};

export const zh: typeof en = {
  ramp: '前方岔路實景圖',
  intersection: '前方路口實景圖',
  toll: '前方收費門架實景圖',
};
