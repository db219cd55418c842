/** Small files in the shape of each app's export, with values of our own. */
export const APP_EXPORTS = {
  fuelio: `"## Vehicle"
"Name","Description","DistUnit","FuelUnit","ConsumptionUnit","ImportCSVDateFormat","Plate","Make","Model","TankCount","Tank1Type","Tank2Type","Tank1Capacity","FuelUnitTank2"
"Caddy","","0","4","0","yyyy-MM-dd","KS-C 44","VW","Caddy","2","500","100","26.0","0"
"## Log"
"Data","Odo (km)","kg","Full","Price (optional)","l/100km (optional)","latitude (optional)","longitude (optional)","City (optional)","Notes (optional)","Missed","TankNumber","FuelType","VolumePrice"
"2026-03-20 08:10","41000.0","21.500","1","27.95",,"51.3","9.4","Kassel","","0","1","501","1.300"
"2026-03-12","40800.0","9.0","2","16.2",,,,,"","1","2","110","1.8"
"2026-03-01","40500.0","20.125","1","0",,,,,"","0","1","0","0"
"## CostCategories"
"CostTypeID","Name","priority","color"
"32","Reifen ","0",""
"## Costs"
"CostTitle","Date","Odo","CostTypeID","Notes","Cost","isTemplate","isIncome"
"Police","2026-03-02","0","31","","410.5","0","0"
"Alte Felgen","2026-03-03","0","32","","80","0","1"
"Vorlage","2026-03-04","0","5","","2","1","0"`,
  spritmonitor: `Datum;Km-Stand;Teil-Km;Spritmenge;Kosten;Währung;Tankart;Reifen;Strecken;Fahrweise;Kraftstoff;Bemerkung;Verbrauch
21.03.2026;8900,00;400,00;9,00;11,70;"EUR";2;1;14;2;21;"";0,00
14.03.2026;8500,00;500,00;20,50;0,00;"EUR";2;1;14;2;1;"18\\" Felgen,
neu";0,00
01.03.2026;8000,00;0,00;44,10;70,56;"EUR";3;1;14;2;1;"";0,00`,
  spritmonitorCosts: `Date;Odometer;Cost type;Total price;Currency;Note;Repetition
02.01.2026;10,00;"Purchase price";18.500,00;"EUR";"";0
05.02.2026;0,00;"Supervisory board";139,00;"EUR";"";0
06.02.2026;0,00;"Refund";-45,50;"EUR";"";0`,
  drivvo: `##Refuelling\r"Одометр (км)","Дата","Топливо","Цена / л","Стоимость","Объем","Полный бак","Второе","Цена","Стоимость","Объем","Полный бак" 2,"Третье","Цена","Стоимость","Объем","Полный бак" 3,"Расход","АЗС","Причина","Заметки"\r"5400.0","2026-02-11 09:30:00","Бензин","1.5","45","30","Да","Пропан","0.8","16","20","Нет","","0","0","0","Нет","6,414 л/100км","Север","",""\r\r##Service\r"Одометр (км)","Дата","Стоимость","Тип","Место","Заметки"\r"0.0","2026-02-12 10:00:00","25","Фильтр","",""\r"0.0","2026-02-12 10:00:00","25","Масло","",""`,
  fuelly: `car_name, model, mpg,  odometer, miles, gallons, price, city_percentage, fuelup_date, date_added, tags, notes, missed_fuelup, partial_fuelup, latitude, longitude
"Truck","Ford Ranger",0,1300.0,300,10.000,3.459,50,2026-02-09,2026-02-11 01:00:00,"","",1,1,,
"Truck","Ford Ranger",0,1000.0,0,5.000,0,50,2026-02-01,2026-02-11 01:00:00,"","",0,0,,`,
  fuellyServices: `car_name, model, odometer, price, service_date, date_added, tags, service_type, sub_service_types, notes, latitude, longitude
"Truck","Ford Ranger",900.0,9.00,2026-01-20,2026-01-20 10:00:00,"","service","car_wash","",,
"Truck","Ford Ranger",800.0,21000.00,2026-01-10,2026-01-20 10:00:00,"","bought","","",,`,
  acar: `Metadata
"aCar Version","Date Format"
"5.6","M/d/yyyy"

Fill-Up Records
"Vehicle","Date","Time","Odometer Reading","Distance Unit","Volume","Volume Unit","Price per Unit","Total Cost","Partial Fill-Up?","Previously Missed Fill-Ups?","Notes"
"Van","2/3/2026","07:45","10,000","mi","10.000","gal (US)","$3.100","$31.00","Yes","No",""
"Scooter","2/4/2026","12:00","2,100","km","5.000","L","$1.500","$7.50","No","No",""

Event Records
"Vehicle","Date","Time","Odometer Reading","Distance Unit","Type","Sub Types","Total Cost","Place City","Place City","Tags","Notes"
"Van","2/5/2026","12:00","0","mi","Expense","Insurance","-$1,020.40","","","Money back"`,
  roadtrip: `ROAD TRIP CSV ",."
Version,Language
1500,en

FUEL RECORDS
Odometer (km),Trip Distance,Date,Fill Amount,Fill Units,Price per Unit,Total Price,Partial Fill,MPG,Note,Location,Reset,Currency Code
700,,"2026-2-3 8:05",38.5,L,1.7,65.45,,,,"Nord",Reset,
900,200,"2026-2-9",12,L,1.75,21,Partial,,,,,

MAINTENANCE RECORDS
Description,Date,Odometer (km.),Cost,Note,Location,Type,Subtype
"Wipers","2026-2-10",950,,"Front
and rear",,Service,

VEHICLE
Name,Odometer,Units,Notes,Tank Capacity,Tank Units,Home Currency,Flags
"Mini","km","L/100km",,44,L,CHF`,
  lubelogger: `Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp,Notes,Tags
1/28/2026,3000,30.5,52.10,0,True,False,,
2/6/2026,0,12,21,0,False,True,,`,
  lubeloggerTax: `Date,Description,Cost,Notes,Tags
15.01.2026,Kfz,"1.104,00 €",,`,
  simplyauto: `Row ID,Vehicle ID,Odometer,Qty,Partial Tank,Missed Fill Up,Total Cost,Distance Travelled,Eff,Octane,Fuel Brand,Filling Station,Notes,Day,Month,Year,Receipt Path,Record Type,Record Desc
1,Polo,700,20,1,0,35.00,0,0,95,,Ring,,4,2,2026,,0,Fuel Record
2,Polo,750,0,0,0,99.00,0,0,,,,,5,2,2026,,1,Engine Oil
3,Polo,800,0,0,0,0,0,0,,,,,6,2,2026,,4,`,
  evcc: `\uFEFFCreated,Finished,Charging point,Identifier,Vehicle,Mileage (km),Meter start (kWh),Meter stop (kWh),Energy (kWh),Duration,SoC start (%),SoC end (%),Added range (km),Solar (%),Cost,Price/kWh,CO₂/kWh
2026-04-02 18:00:00,2026-04-02 22:00:00,Garage,,Zoe,0,100,112.250,12.250,4h0m0s,41,65,80,50.4,2.335,0.19,200`,
  tesla: `ChargeStartDateTime,Name,Vin,Model,Country,SiteLocationName,Description,QuantityBase,QuantityTier1,InvoiceNumber,UnitCostBase,VAT,Total Exc. VAT,Total Inc. VAT,Status,Invoice
2026-05-01T08:00:00Z,Owner,VIN1,m3,DE,"Rhön, Germany",CHARGING : PAYMENT,40.0000 kwh,,A1,0.45/kwh,2.87,15.13,18.00,PAID,
2026-05-02T08:00:00Z,Owner,VIN1,m3,DE,"Rhön, Germany",CHARGING : CREDIT,30.0000 kwh,,A2,0.45/kwh,0,0,0,PAID,`,
  wallbox: `\uFEFF"Session id",Start,End,"Charging time (h:m:s)","Energy (kWh)"
A1,"2026-06-01 21:00:00","2026-06-02 06:00:00",03:10:00,"33,47"`,
};
