export const companyRoutes = [];
export const recordRoutes = [];
