import { serve } from './serve.js';

const { link } = await serve(process.env);
console.log(`Expiry Tracker is running at ${link}`);
