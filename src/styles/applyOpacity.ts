import Color from 'color';

export function applyOpacity(color: string, opacity: number): string {
  return Color(color).alpha(opacity).string();
}
