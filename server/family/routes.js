export default async function familyRoutes() {}
