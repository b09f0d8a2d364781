import { createContext, useContext } from 'react';

export const CompanyContext = createContext(null);

/** `{ company, companies, chooseCompany, today }` */
export const useCompany = () => useContext(CompanyContext);
