/** Records write a link as `prefix:rest`. Every resulting address was seen in a source; none is built from a name. */
export const linkPrefixes: Record<string, string> = {
  aspca: 'https://www.aspca.org/pet-care/aspca-poison-control/toxic-and-non-toxic-plants/',
  aspcaOld: 'https://www.aspca.org/pet-care/animal-poison-control/toxic-and-non-toxic-plants/',
  aspca2015: 'https://www.aspca.org//pet-care/animal-poison-control/toxic-and-non-toxic-plants/',
  pph: 'https://www.petpoisonhelpline.com/poison/',
  ncsu: 'https://plants.ces.ncsu.edu/plants/',
  rover: 'https://www.rover.com/blog/poisonous-plants/',
  uga: 'https://extension.uga.edu/publications/detail.html?number=B1318&title=Growing%20Indoor%20Plants%20with%20Success',
  vetFactsheet: 'https://vetirving.co.uk/pet-factsheets/?factsheets-types=Z3VpbmVhcGln&nodeguid=160215',
  quinlan: 'https://www.cockatoocreations.com/poisonous-plants',
  thatBirdBlog: 'http://blogs.thatpetplace.com/thatbirdblog/tag/toxic-plants',
  zooplus: 'https://www.zooplus.co.uk/magazine/small-pet/small-pet-nutrition/poisonous-plants-for-small-pets',
  rspcaSharedHousing:
    'http://www.rspca.org.uk/allaboutanimals/pets/rabbits/company/rabbitsandguineapigs?p_p_id=printAndEmail_WAR_ptlContentPortlet_INSTANCE_7DPd&p_p_lifecycle=0&p_p_state=exclusive&p_p_mode=view&p_p_col_id=column-2&p_p_col_pos=1&p_p_col_count=5&_printAndEmail_WAR_ptlContentPortlet_INSTANCE_7DPd_action=exclusivePrintMode&_printAndEmail_WAR_ptlContentPortlet_INSTANCE_7DPd_articleName=CADKeepingRabbitsAndGuineaPigsTogether&_printAndEmail_WAR_ptlContentPortlet_INSTANCE_7DPd_FAQQuestion=&_printAndEmail_WAR_ptlContentPortlet_INSTANCE_7DPd_articlePortletDeploymentPage=%2fallaboutanimals%2fpets%2frabbits%2fcompany%2frabbitsandguineapigs',
};
