export function generatePreviewAssets(): void {}
