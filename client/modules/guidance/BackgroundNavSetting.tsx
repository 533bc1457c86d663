// STARTER: the owner replaces this file
export function BackgroundNavSetting() {
  return null;
}
