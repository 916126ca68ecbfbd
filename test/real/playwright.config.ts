import { previewConfig } from '../e2e/playwright.config';

export default previewConfig(__dirname, 'npm run dev --', process.env.VEREDA_DATA);
