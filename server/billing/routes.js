export default async function billingRoutes() {}
