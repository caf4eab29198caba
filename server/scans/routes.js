export default async function scansRoutes() {}
